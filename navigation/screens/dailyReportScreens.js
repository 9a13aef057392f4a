import DailyReportDetailScreen from '../../components/dailyReports/DailyReportDetailScreen';
import DailyReportScreen from '../../components/dailyReports/DailyReportScreen';
import DailyReportsScreen from '../../components/dailyReports/DailyReportsScreen';

export const dailyReportScreens = [
  { name: 'DailyReport', component: DailyReportScreen },
  {
    name: 'DailyReports',
    component: DailyReportsScreen,
    menu: {
      section: 'Records',
      title: 'Daily reports',
      hint: 'Summaries of past shifts',
      icon: 'document-text-outline',
      tone: 'indigo',
    },
  },
  { name: 'DailyReportDetail', component: DailyReportDetailScreen },
];
