export { WizardScreen as default } from '@/screens/wizard/WizardScreen';
