export const linking = {
  async openUrl(url) {
    const openedWindow = window.open(url, '_blank');
    if (!openedWindow) throw new Error(`window.open was blocked for url=${url}`);
    openedWindow.opener = null;
  },
  openMap: async (address) => window.alert(`A phone opens its maps app at: ${address}`),
  openSettings: async () => window.alert('A phone opens the system settings of the app.'),
};
