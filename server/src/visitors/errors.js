export const visitorErrors = {
  visitor_has_visits: { status: 409, message: "Delete this visitor's visits first" },
  visitor_erased: { status: 409, message: "This visitor's details were erased" },
};
