import DailyReportDetailScreen from '../../components/dailyReports/DailyReportDetailScreen';
import DailyReportScreen from '../../components/dailyReports/DailyReportScreen';
import DailyReportsScreen from '../../components/dailyReports/DailyReportsScreen';

export const dailyReportScreens = [
  { name: 'DailyReport', component: DailyReportScreen },
  { name: 'DailyReports', component: DailyReportsScreen },
  { name: 'DailyReportDetail', component: DailyReportDetailScreen },
];
