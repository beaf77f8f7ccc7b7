.banners {
  position: absolute;
  inset: max(env(safe-area-inset-top), 8px) 8px auto;
  z-index: 1;
  display: grid;
  gap: 8px;
}

.banner {
  display: flex;
  align-items: flex-start;
  gap: 10px;
  width: 100%;
  padding: 12px 14px;
  border: 0;
  border-radius: 20px;
  background: var(--color-divider);
  box-shadow: 0 8px 24px rgb(15 23 42 / 32%);
  color: var(--color-text);
  font: 14px/19px Inter-Regular;
  text-align: left;
  cursor: pointer;
  animation: slide-in 200ms ease-out;

  strong {
    display: block;
    font: 15px/20px Inter-SemiBold;
  }

  small {
    color: var(--color-textSecondary);
    font-size: 13px;
  }
}

.banner-text {
  flex: 1;
  overflow-wrap: anywhere;
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 -100%;
  }
}
