import ReviewListScreen from '../../components/review/ReviewListScreen';

export const reviewScreens = [
  { name: 'ReviewList', component: ReviewListScreen, role: 'supervisor' },
];
