import { useEffect, useEffectEvent, useState } from 'react';

import { decodeBase64 } from './base64';

const CANVAS_WIDTH = 1400;
const PAGE_GAP = 10;

let libraryPromise;

// Metro cannot import a URL. With its worker module loaded too, PDF.js starts no worker.
const loadModule = name =>
  new Promise((onload, onerror) => {
    const script = document.createElement('script');
    const src = `/pdfjs/legacy/build/${name}.mjs`;
    Object.assign(script, { type: 'module', src, onload, onerror });
    document.head.append(script);
  });

const renderPage = async page => {
  const scale = CANVAS_WIDTH / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  const { items } = await page.getTextContent();
  const text = items.map(item => item.str).join(' ');
  return { imageUrl: canvas.toDataURL(), text };
};

const renderPages = async uri => {
  libraryPromise ??= Promise.all(['pdf', 'pdf.worker'].map(loadModule));
  await libraryPromise;
  const pdf = await globalThis.pdfjsLib.getDocument({
    data: decodeBase64(uri.split(',')[1]),
    standardFontDataUrl: '/pdfjs/standard_fonts/',
  }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    pages.push(await renderPage(await pdf.getPage(number)));
  }
  await pdf.destroy();
  return pages;
};

/** For the preview: renders each page with PDF.js. The page's text is its alternative text. */
const CanvasPdfView = ({ uri, scale, onLoad, onPageChange, onError }) => {
  const [pages, setPages] = useState([]);

  const showPages = useEffectEvent(renderedPages => {
    setPages(renderedPages);
    onLoad(renderedPages.length);
  });
  const reportError = useEffectEvent(error => onError(error));
  useEffect(() => {
    let isMounted = true;
    renderPages(uri).then(
      renderedPages => isMounted && showPages(renderedPages),
      error => isMounted && reportError(error),
    );
    return () => {
      isMounted = false;
    };
  }, [uri]);

  const reportPage = ({ currentTarget: view }) => {
    const fraction = view.scrollTop / (view.scrollHeight - view.clientHeight);
    const index = Math.round((fraction || 0) * (pages.length - 1));
    onPageChange(index + 1, pages.length);
  };

  const pageStyle = { ...styles.page, width: `${scale * 100}%` };
  return (
    <div tabIndex={0} style={styles.view} onScroll={reportPage}>
      {pages.map(({ imageUrl, text }, index) => (
        <img key={index} src={imageUrl} alt={text} style={pageStyle} />
      ))}
    </div>
  );
};

const styles = {
  view: { position: 'absolute', inset: 0, overflow: 'auto' },
  page: { display: 'block', marginBottom: PAGE_GAP },
};

export default CanvasPdfView;
