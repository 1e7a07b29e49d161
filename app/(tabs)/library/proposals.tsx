export { ProposalsScreen as default } from '@/components/sessions/ProposalsScreen';
