export { FollowedTeamsEditor as default } from '@/components/following/FollowedTeamsEditor';
