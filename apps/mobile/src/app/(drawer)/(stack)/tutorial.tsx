export { TutorialScreen as default } from '@/screens/tutorial/TutorialScreen';
