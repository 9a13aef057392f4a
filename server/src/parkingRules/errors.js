export const parkingRuleErrors = {
  parking_rule_exists: {
    status: 409,
    field: 'vehicleType',
    message: 'This vehicle type already has a rule',
    constraint: 'parking_rules_vehicle_type_unique',
  },
  parking_rule_unknown: {
    status: 400,
    field: 'parkingRuleVersionId',
    message: 'This parking rule does not belong to the site',
  },
};
