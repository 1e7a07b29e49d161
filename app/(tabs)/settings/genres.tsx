export { GenresScreen as default } from '@/components/settings/GenresScreen';
