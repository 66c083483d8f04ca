const documents = (count: number) => (count === 1 ? '1 document' : `${count} documents`);

export const tutorial = {
  practice: 'Practice: nothing is signed',
  skip: 'Skip',
  place: (page: number, pages: number) => `${page} of ${pages}`,
  showMe: 'Show me',
  yourMove: 'Your move',
  tickedForYou: (count: number) => `Nothing was ticked, so we ticked all ${count}.`,
  backToList: 'Close the preview to get back to the list.',

  intro: {
    title: 'Sign the whole stack at once',
    instruction: 'Confirm it’s you once, and each document gets its own signature. Try it.',
    picture: 'A stack of five documents',
    sensor: 'Confirm once',
    hint: 'Tap the round button under the stack.',
    outcome: 'One confirmation, five separate signatures. Swipe to rehearse it.',
    viewer: 'You are a viewer here, and your role does not sign. You are welcome to practise.'
  },
  select: {
    title: 'Select your documents',
    instruction: 'Tick a few rows, or tap Select all, and watch the count.',
    limit: (limit: number) =>
      `A real list can be searched. Select all then takes what is found, up to ${limit}.`,
    hint: 'Select all ticks every row that you can sign.',
    more: 'Tick at least three to make it worth a batch.',
    notYourTurn: (name: string) => `${name} signs that one first. Then it will be your turn.`,
    outcome: (count: number) => `${count} selected. The row that is not your turn stays out.`
  },
  review: {
    title: 'Read only what differs',
    untickIt: 'One invoice has a wrong total. Find it and untick it.',
    pointAtIt: 'An invoice that is not ticked has a wrong total. Find that total and tap it.',
    done: 'You found the invoice with the wrong total, and it is not ticked.',
    readHint: 'Begin by reading the first one in full.',
    addsUp: 'This one adds up. Close it and check the others.',
    untickHint: 'Ten chairs come to 7 million, not 70. Untick it.',
    pointHint: 'Ten chairs come to 7 million, not 70. Tap that total.',
    nothingWrong: 'That one is fine. Tick it again, unless you mean to leave it out.',
    outcome: (count: number) => `Well spotted: one zero too many. That leaves ${count} selected.`
  },
  confirm: {
    title: 'Confirm once',
    instruction: 'Check the list. Then prove it’s you, once for them all.',
    done: 'You have confirmed this batch.',
    confirmHint: 'Tap “Confirm and sign”. It is safe: this is practice.',
    simulated: 'Simulated',
    prompt: (method: string) => `Confirm with ${method}`,
    promptFor: (count: number) => `to sign ${documents(count)}`,
    touch: 'Tap to pretend',
    sensorHint: 'Tap the sensor. The real one is not used.',
    backedOut: 'No harm done. Until you confirm, nothing is signed.',
    mailFrom: 'Email · just now',
    mail: 'Your signing code is',
    codeHint: 'Type the six digits from the email.',
    wrongCode: (code: string) => `Not quite: the code is ${code}. A real one allows three tries.`,
    confirmed: 'Confirmed',
    covers: (count: number, minutes: number) =>
      `Good for ${documents(count)}, for ${minutes} minutes.`,
    tryCode: 'Try it with a code',
    tryBiometrics: (method: string) => `Try it with ${method}`,
    outcome: 'That was the only prompt, however long the batch.'
  },
  watch: {
    title: 'Watch them go',
    instruction: 'Your documents are signed one by one. A failure does not stop the rest.',
    unconfirmed: 'You skipped the confirmation, which a real batch needs. This is what follows it.',
    running: 'Nothing to tap. Each row reports for itself.',
    carryingOn: 'That one failed, and the batch carries on.',
    again: 'Watch again',
    outcome: (failed: number) =>
      failed > 0
        ? `The batch has finished, with ${failed} not signed.`
        : 'The batch has finished, and everything is signed.'
  },
  recover: {
    title: 'When one fails',
    instruction: 'Each failure says why. Retry the one that lost its connection.',
    done: 'Each failure says why. You have retried the one that lost its connection.',
    hint: 'Tap Retry. It needs no new prompt.',
    retrying: 'Retrying, with no new prompt.',
    example: 'Last month’s order',
    worthRetrying: 'Worth another try',
    final: 'Final',
    finalExample: 'Final (an example)',
    askSender: 'Still need it? Ask its sender for a new one.',
    outcome: 'Signed, with no new prompt. A cancelled document stays as it is.'
  },
  ready: {
    title: 'That’s bulk signing',
    instruction: 'Here is how the practice went, and what you need to do it for real.',
    selected: 'selected',
    failed: 'not signed',
    signed: 'signed',
    caught: 'You caught the wrong invoice.',
    leftOut: 'The wrong invoice was not ticked, though you did not point it out.',
    missed: 'The wrong invoice was signed. Check the differences when it is real.',
    nearlyMissed: 'The wrong invoice was ticked. Only a dropped connection kept it unsigned.',
    recovered: 'Retry mended the dropped connection.',
    unrecovered: 'One document still waits for Retry.',
    readiness: 'Ready for the real thing?',
    viewer: 'Your role in this company does not sign. Ask an admin if you need to.',
    unknown: 'Not checked',
    checking: 'Checking',
    identity: 'Identity',
    unverified: 'Not verified yet',
    certificate: 'Certificate',
    biometrics: 'Biometrics',
    biometricsOn: 'On',
    biometricsOff: 'Off: you will get a code by email',
    biometricsAbsent: 'Not available here: you will get a code by email',
    fixes: { verify: 'Verify', view: 'View', request: 'Request', renew: 'Renew', setUp: 'Set up' },
    steps: {
      browse: 'Go to Documents',
      bulkSign: 'Go to Bulk sign',
      verify: 'Verify my identity',
      follow: 'Follow my verification',
      request: 'Request a certificate',
      renew: 'Renew my certificate'
    },
    sign: (count: number) => `Sign your ${documents(count)}`
  }
};
