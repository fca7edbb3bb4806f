const DEMO_PIN = '2468';

export const pinsChapter = {
  async eachDay({lab, staff, daysAgo}) {
    if (daysAgo === 0) {
      await lab.operators.switchTo(staff.elin.id);
      await lab.pins.set(DEMO_PIN);
    }
  },
};
