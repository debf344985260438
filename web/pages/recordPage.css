/* React Native styles have no print media or page breaks. */

.record-toolbar {
  align-self: flex-end;
}

.record {
  padding: clamp(20px, 5vw, 40px);
  border-radius: 20px;
  background: var(--surface);
}

.record > :last-child {
  padding-bottom: 0;
  border-bottom: 0;
}

@page {
  margin: 18mm;
}

@media print {
  #root,
  #root > main {
    display: block;
    min-height: 0;
    max-width: none;
    padding: 0;
  }

  .record-toolbar,
  .record a {
    display: none;
  }

  .record {
    padding: 0;
    print-color-adjust: exact;
  }

  .record > * {
    break-inside: avoid;
  }

  /* Size containment keeps a media frame whole even in an entry that is taller than a page. */
  .record > :not(:first-child) :has(> * > img, > video) {
    contain: size;
    width: 75%;
  }

  .record video::-webkit-media-controls {
    display: none;
  }

  .record > :has(h2) {
    break-after: avoid;
  }
}
