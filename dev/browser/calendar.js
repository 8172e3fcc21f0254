export const calendar = {
  async addEvent({ title, startDate, endDate, location, notes }) {
    const lines = [title, `${startDate.toISOString()} to ${endDate.toISOString()}`, location, notes];
    window.alert(`A phone opens its new-event dialog with:\n${lines.join('\n')}`);
  },
};
