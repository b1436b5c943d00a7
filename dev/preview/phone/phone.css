:root {
  --inset-top: 0px;
  --inset-bottom: 0px;
}

.has-system-bars {
  --inset-top: 20px;

  @media (min-height: 700px) {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

/* react-native-safe-area-context reads the insets from this element's padding. */
.has-system-bars body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

* {
  scrollbar-width: none;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#app {
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/* Phones draw no focus ring around text fields. */
input,
textarea {
  outline: none;
}

.viewfinder,
.map-view.map-view {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  isolation: isolate;
}

#system {
  font: 16px/1.4 Roboto;
}

.status-bar,
.home-indicator,
.system-backdrop {
  position: fixed;
  /* Above react-native-web's modals. */
  z-index: 10000;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.6);
  color: #111820;
  font-size: 14px;
  font-weight: 600;
  pointer-events: none;

  &::before {
    content: '9:41';
    flex: 1;
  }

  &[data-style='light'] {
    color: #fff;
  }
}

.home-indicator {
  bottom: calc(var(--inset-bottom) / 2.5 - 5px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: light-dark(#111820, #f2f5f7);
  color-scheme: light dark;
  pointer-events: none;
}

.system-backdrop {
  inset: 0;
  display: flex;
  background: rgb(0 0 0 / 50%);

  section {
    display: flex;
    flex-direction: column;
    gap: 16px;
    box-sizing: border-box;
    width: 100%;
    padding: 20px 20px calc(20px + var(--inset-bottom));
    background: #1d2126;
    color: #f2f5f7;
  }

  .system-alert {
    margin: auto 24px;
    padding: 24px;
    border-radius: 24px;
  }

  .system-sheet {
    margin-top: auto;
    border-radius: 24px 24px 0 0;
  }

  .system-screen {
    padding-top: calc(20px + var(--inset-top));
  }

  h1,
  p {
    margin: 0;
  }

  h1 {
    font-size: 20px;
    font-weight: 500;
  }

  code {
    color: #a8c7fa;
    overflow-wrap: anywhere;
  }

  footer {
    display: flex;
    gap: 12px;

    > * {
      flex: 1;
      padding: 13px 8px;
      border: 0;
      border-radius: 24px;
      background: #333a42;
      color: inherit;
      font: inherit;
      font-weight: 500;
      text-align: center;
      cursor: pointer;
    }

    > .primary {
      background: #a8c7fa;
      color: #062e6f;
    }
  }
}

.system-content {
  display: grid;
  flex: 1;
  place-content: center;
  gap: 16px;

  .ReactCrop {
    max-height: 60vh;
  }
}

.gallery-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;

  button {
    padding: 0;
    border: 0;
    background: #fff;
    cursor: pointer;
  }

  img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    object-fit: cover;
  }
}
