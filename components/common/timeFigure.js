/**
 * Returns the RecordCard props that show a time, with its date unless that is today.
 *
 * @param siteTime The result of useSiteTime.
 */
export function getTimeFigureProps(timestamp, { today, getDate, formatDate, formatTime }) {
  const date = getDate(timestamp);
  return {
    figure: formatTime(timestamp),
    figureCaption: date === today ? undefined : formatDate(date),
  };
}
