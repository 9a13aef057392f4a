export const timeEntryErrors = {
  override_reason_required: {
    status: 400,
    field: 'overrideReason',
    message: 'Your location is not confirmed inside the site zone. Enter a reason.',
  },
  already_clocked_in: { status: 409, message: 'You are already clocked in' },
  not_clocked_in: { status: 409, message: 'You are not clocked in' },
  shift_already_ended: { status: 409, message: 'This shift already has a clock-out' },
  entry_in_future: { status: 400, field: 'at', message: 'This time is in the future' },
  entry_before_previous: {
    status: 400,
    field: 'at',
    message: "Choose a time after this person's previous entry",
  },
  entry_after_next: {
    status: 400,
    field: 'at',
    message: "Choose a time before this person's next entry",
  },
};
