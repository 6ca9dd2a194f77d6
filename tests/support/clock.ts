let moment = new Date();

export const clock = {
  now: () => new Date(moment),
  set: (localTime) => (moment = new Date(localTime)),
  pass: (ms) => (moment = new Date(moment.getTime() + ms)),
};

/** Lets a second pass in a tenth of one, for each test in a file whose requests are all paced. */
export function withRunningClock() {
  let ticking;
  beforeEach(() => {
    ticking = setInterval(() => clock.pass(1000), 100);
  });
  afterEach(() => clearInterval(ticking));
}
