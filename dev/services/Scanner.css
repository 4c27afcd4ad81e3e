.scanner {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: var(--colors-viewfinder);
}

.scanner video {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
  scale: var(--zoom-factor);
}

.scanner p {
  position: absolute;
  inset: auto 0 var(--spacing-md);
  margin: 0;
  color: var(--colors-fieldBorder);
  font: var(--typography-label);
  text-align: center;
}
