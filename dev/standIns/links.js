export const createLinks = () => {
  const openedLinks = [];
  let hasHandler = true;

  const openLink = async link => {
    if (!hasHandler) {
      throw new Error(`No installed app handles link type=${link.type}`);
    }
    openedLinks.push(link);
  };

  return {
    openUrl: url => openLink({ type: 'url', url }),
    openMap: query => openLink({ type: 'map', query }),
    openSettings: async () => {
      openedLinks.push({ type: 'settings' });
    },

    // Test controls
    getOpenedLinks: () => [...openedLinks],
    setHandlerInstalled: isInstalled => {
      hasHandler = isInstalled;
    },
  };
};
