function showFileChooser() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: '.csv,.tsv,.txt,.json',
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

// `file.text()` would strip a byte order mark, which a phone's reader keeps.
async function decodeFile(file) {
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  return decoder.decode(await file.arrayBuffer());
}

export const filePicker = {
  async pickFile({ maxBytes }) {
    const file = await showFileChooser();
    if (!file) {
      return null;
    }
    const text = file.size > maxBytes ? null : await decodeFile(file);
    return { name: file.name, size: file.size, text };
  },
};
