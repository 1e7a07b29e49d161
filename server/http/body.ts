import express from 'express';
import { MAX_PUSH_BYTES } from '@/domain/api';
import { MAX_BODY_BYTES } from '../limits';

export const smallBody = express.json({ limit: MAX_BODY_BYTES });
export const pushBody = express.json({ limit: MAX_PUSH_BYTES });
