body {
  margin: 0;
  -webkit-font-smoothing: antialiased;
}

.preview {
  display: flex;
  box-sizing: border-box;
  height: 100dvh;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  /* Unlike `hidden`, `clip` cannot scroll when an off-screen sheet takes focus. */
  overflow: clip;
  background: var(--color-background);

  /* A phone's scroll indicators take no width. */
  * {
    scrollbar-width: none;
  }

  /* The app draws its own focus border. */
  :is(input, textarea, select) {
    outline: none;
  }
}

.preview-framed {
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px 20px 16px 28px;
  background: var(--color-border);

  .phone {
    flex: none;
    width: 390px;
    height: 844px;
    max-height: 100%;
    border-radius: 20px;
    box-shadow: 0 0 0 10px var(--color-photoBackdrop);
  }
}

.phone-notice {
  margin: auto 32px;
  color: var(--color-textSecondary);
  font: 15px/21px Inter-Regular;
  text-align: center;
  /* The delay hides the notice during the moment that a reload waits for the lock. */
  animation: fade-in 200ms 500ms backwards;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
