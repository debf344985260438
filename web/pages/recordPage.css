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

  .record-toolbar {
    display: none;
  }

  .record {
    padding: 0;
    print-color-adjust: exact;
  }

  .record > *,
  .record :has(> img, > video) {
    break-inside: avoid;
  }

  .record > :has(h2) {
    break-after: avoid;
  }
}
