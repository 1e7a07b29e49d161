export const DEV_RECEIPT_PREFIX = 'dev-store:';
