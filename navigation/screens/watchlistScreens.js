import WatchlistEntryScreen from '../../components/watchlist/WatchlistEntryScreen';
import WatchlistMatchDetailScreen from '../../components/watchlist/WatchlistMatchDetailScreen';
import WatchlistScreen from '../../components/watchlist/WatchlistScreen';

export const watchlistScreens = [
  { name: 'Watchlist', component: WatchlistScreen, role: 'supervisor' },
  { name: 'WatchlistEntry', component: WatchlistEntryScreen, role: 'supervisor' },
  { name: 'WatchlistMatchDetail', component: WatchlistMatchDetailScreen },
];
