/** The preview behaves like a tablet without a phone app. */
export const dialer = {
  async dialNumber() {
    throw new Error('dialNumber is not available in a browser');
  },
};
