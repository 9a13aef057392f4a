/** The preview behaves like a tablet without a messaging app. */
export const textMessages = {
  async composeMessage() {
    throw new Error('composeMessage is not available in a browser');
  },
};
