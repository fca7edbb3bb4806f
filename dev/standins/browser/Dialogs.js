const addressOf = (content, type) => URL.createObjectURL(new Blob([content], {type}));

function openTab(address) {
  const tab = window.open(address);
  if (!tab) {
    throw new Error('Allow pop-ups for this page, then try again.');
  }
  return tab;
}

export async function chooseFiles({imagesOnly, multiple = false}) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: imagesOnly ? 'image/*' : '',
    multiple,
    hidden: true,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const read = async (file) => ({name: file.name, mime: file.type, bytes: new Uint8Array(await file.arrayBuffer())});
  return Promise.all([...input.files].map(read));
}

export function viewFile({bytes, mime}) {
  openTab(addressOf(bytes, mime));
}

export function downloadFile({bytes, mime, name}) {
  Object.assign(document.createElement('a'), {href: addressOf(bytes, mime), download: name}).click();
  return true;
}

export async function printPage(html) {
  const tab = openTab(addressOf(html, 'text/html;charset=utf-8'));
  tab.addEventListener('load', () => tab.print());
  return false;
}
