import ReportsScreen from '../../components/reports/ReportsScreen';

// It has no minimum role, because the screen itself tells a guard who can export.
export const reportScreens = [{ name: 'Reports', component: ReportsScreen }];
