.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(9.5rem, 1fr));
  gap: var(--space-md);
}
.picture {
  position: relative;
  display: block;
  overflow: hidden;
}
.picture img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: inherit;
}
.thumbnail {
  position: relative;
  display: flex;
  flex-direction: column;
  min-width: 0;
  border-radius: var(--radius-input);
  break-inside: avoid;
}
.thumbnail > :first-child {
  width: 100%;
  margin-bottom: 6px;
  aspect-ratio: 4 / 3;
  border-radius: var(--radius-input);
  background: var(--color-background);
  object-fit: cover;
}
.thumbnail:hover > :first-child {
  opacity: 0.88;
}
.thumbnail > span {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.compactThumbnail {
  composes: thumbnail;
  width: 4rem;
}
.compactThumbnail > :first-child {
  margin: 0;
}
/* A placeholder shows only its icon. */
.compactThumbnail > span {
  font-size: 0;
}
.label {
  font: var(--font-caption-strong);
}
.badge {
  position: absolute;
  top: 6px;
  left: 6px;
  padding: 2px var(--space-sm);
  border-radius: var(--radius-pill);
  background: var(--color-photo-background);
  color: var(--color-on-photo);
  font: var(--font-chip);
}
.placeholder {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-xs);
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.comparison {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(15rem, 1fr));
  gap: var(--space-md);
}
.comparison figure {
  overflow: hidden;
  border-radius: var(--radius-button);
  background: var(--color-photo-background);
  color: var(--color-on-photo);
}
.comparison figure > :first-child {
  display: grid;
  width: 100%;
  height: 62vh;
  color: var(--color-on-photo-secondary);
  object-fit: contain;
}
.comparison figcaption {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  min-height: 52px;
  padding: 6px var(--space-md);
  font: var(--font-caption);
}
.markerPanel {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: var(--space-md);
  max-height: calc(62vh + 52px);
  padding: var(--space-xs);
  overflow-y: auto;
}
@media (min-width: 56rem) {
  .comparison:has(.markerPanel) {
    grid-template-columns: 1fr 20rem;
  }
}
.details {
  flex: 1;
}
