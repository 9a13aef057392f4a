export const siteErrors = {
  site_has_records: { status: 409, message: 'This site has records and cannot be deleted' },
};
