export const isStill = typeof document === 'undefined';

const scrollerIn = (page: ParentNode | null) =>
  [...(page?.querySelectorAll('[data-testid=page]') ?? [])].at(-1);

export function liftStill(): void {
  // Defining the element is the way into its closed shadow root.
  customElements.define(
    'still-page',
    class extends HTMLElement {
      connectedCallback() {
        const top = scrollerIn(this.attachInternals().shadowRoot)?.scrollTop;
        const scroller = scrollerIn(document);
        if (top && scroller) scroller.scrollTop = top;
        this.remove();
      }
    },
  );
}
