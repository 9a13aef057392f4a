/** The preview behaves like a tablet without a mail app. */
export const mail = {
  async composeMail() {
    throw new Error('composeMail is not available in a browser');
  },
};
