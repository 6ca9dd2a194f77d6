let moment = new Date();

export const clock = {
  now: () => new Date(moment),
  set: (localTime) => (moment = new Date(localTime)),
  pass: (ms) => (moment = new Date(moment.getTime() + ms)),
};
