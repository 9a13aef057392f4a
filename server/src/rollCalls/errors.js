export const rollCallErrors = {
  roll_call_not_own: { status: 403, message: 'Only the person who took a roll call can change it' },
  roll_call_finished: { status: 409, message: 'This roll call is already finished' },
};
