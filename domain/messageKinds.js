/** The kinds of push message. The user can switch each one off. */
export const MESSAGE_KINDS = ['seminar', 'switch', 'priceAlert'];
