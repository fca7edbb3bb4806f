/** Lets a spinner be drawn before work that keeps the JavaScript thread busy. */
export const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
