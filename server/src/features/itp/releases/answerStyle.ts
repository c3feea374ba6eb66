import { html } from '../../../publicPages/html';

/** What these pages add to the frame's own style. */
export const ANSWER_STYLE = html`<style>
  [data-opened] {
    gap: 4px;
  }
  .stacked {
    flex-direction: column;
  }
  .stacked label {
    flex: none;
    background: var(--card);
  }
  .answers label:has(:checked) {
    border-color: var(--primary);
  }
  section {
    display: grid;
    gap: 6px;
  }
  section + section {
    padding-top: 12px;
    border-top: 1px solid var(--border);
  }
  .row {
    display: flex;
    gap: 12px;
    align-items: start;
    justify-content: space-between;
  }
  .lots {
    gap: 0;
    padding-block: 4px;
  }
  .lots a,
  .link {
    padding: 12px 0;
    color: var(--primary);
    font-weight: 600;
    text-decoration: none;
  }
  .pill {
    flex: none;
    padding: 3px 10px;
    border-radius: 12px;
    background: color-mix(in srgb, currentColor 10%, transparent);
    font-size: 0.8125rem;
    font-weight: 600;
  }
  .photos {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(80px, 1fr));
    gap: 6px;
  }
  .photos img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    border-radius: 8px;
    background: #8882;
    object-fit: cover;
  }
  .wide {
    overflow-x: auto;
  }
  table {
    border-collapse: collapse;
    font-size: 0.875rem;
    overflow-wrap: normal;
  }
  th,
  td {
    padding: 6px 12px 6px 0;
    text-align: start;
  }
  .button {
    padding: 14px;
    text-align: center;
    text-decoration: none;
  }
</style>`;
