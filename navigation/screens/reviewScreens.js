import ReviewListScreen from '../../components/review/ReviewListScreen';

export const reviewScreens = [
  {
    name: 'ReviewList',
    component: ReviewListScreen,
    role: 'supervisor',
    menu: {
      section: 'Supervisor',
      title: 'Review list',
      hint: 'What needs attention at your sites',
      icon: 'flag-outline',
      tone: 'amber',
    },
  },
];
