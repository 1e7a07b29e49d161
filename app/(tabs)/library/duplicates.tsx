export { DuplicatesScreen as default } from '@/components/library/DuplicatesScreen';
