const failure = code => Object.assign(new Error(code), {code});

const chooseFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

/** The browser's download and file chooser, for the share sheet and the picker. */
export const browserFiles = {
  share: async (name, text) => {
    const href = URL.createObjectURL(
      new Blob([text], {type: 'application/json'}),
    );
    Object.assign(document.createElement('a'), {href, download: name}).click();
    URL.revokeObjectURL(href);
    return {isCancelled: false};
  },

  pick: async ({maxBytes}) => {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    if (file.size > maxBytes) {
      throw failure('tooLarge');
    }
    const bytes = await file.arrayBuffer();
    try {
      return {
        name: file.name,
        text: new TextDecoder('utf-8', {fatal: true}).decode(bytes),
      };
    } catch {
      throw failure('notUtf8');
    }
  },

  // A download leaves no copy behind.
  clearCache: async () => {},
};
