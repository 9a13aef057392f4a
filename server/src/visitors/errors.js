export const visitorErrors = {
  visitor_has_visits: { status: 409, message: "Delete this visitor's visits first" },
};
