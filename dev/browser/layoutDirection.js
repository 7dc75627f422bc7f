const DIRECTION_KEY = 'fake-layout-direction';

// As on a phone, the direction is fixed at start and a change reloads the app.
const currentDirection = localStorage.getItem(DIRECTION_KEY) ?? 'ltr';

export const layoutDirection = {
  getDirection: () => currentDirection,
  async applyDirection(direction) {
    if (direction !== currentDirection) {
      localStorage.setItem(DIRECTION_KEY, direction);
      window.location.reload();
    }
  },
};
