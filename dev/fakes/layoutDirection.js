export function createFakeLayoutDirection() {
  let currentDirection = 'ltr';
  return {
    getDirection: () => currentDirection,
    async applyDirection(direction) {
      currentDirection = direction;
    },
  };
}
