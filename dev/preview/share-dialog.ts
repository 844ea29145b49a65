function createLink(label: string, url: string): HTMLAnchorElement {
	const link = document.createElement('a');
	link.textContent = label;
	link.href = url;
	link.style.marginRight = '16px';
	return link;
}

/** Stands in for the system share sheet. Resolves when the dialog closes. */
export function showShareDialog(fileName: string, content: Blob): Promise<void> {
	const url = URL.createObjectURL(content);

	const heading = document.createElement('p');
	heading.textContent = fileName;

	const openLink = createLink('Open', url);
	openLink.target = '_blank';

	const downloadLink = createLink('Download', url);
	downloadLink.download = content.type.startsWith('text/html') ? `${fileName}.html` : fileName;

	const closeButton = document.createElement('button');
	closeButton.textContent = 'Close';

	const dialog = document.createElement('dialog');
	dialog.ariaLabel = 'Share sheet';
	dialog.style.cssText = 'margin: auto; padding: 20px; font: 15px/2.4 sans-serif';
	dialog.append(heading, openLink, downloadLink, closeButton);
	closeButton.addEventListener('click', () => dialog.close());
	document.body.append(dialog);
	dialog.showModal();

	return new Promise((resolve) => {
		dialog.addEventListener('close', () => {
			dialog.remove();
			resolve();
		});
	});
}
