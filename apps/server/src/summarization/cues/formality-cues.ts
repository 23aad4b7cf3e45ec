import { definePhrases } from '../text/phrases.js';

/** A clause with one of these greets, introduces, thanks, apologizes or says goodbye. */
export const FORMALITIES = definePhrases(`
  my name is, my name's, you are through to, you are speaking to, nice to meet, good to meet,
  pleased to meet, lovely to meet, good to see you, nice to see you, how are you doing today,
  thank you for, thanks for, thanks so much, thank you so much, thanks very much, thanks again,
  thank you very much, thanks everyone, thanks all, thank you all, appreciate your time,
  sorry to hear, sorry about that, sorry to keep, sorry i am late, i apologise, i apologize,
  how can i help, how may i help, what can i do for you, help you with that, help you with today,
  anything else i can, bear with me, one moment, you hear me, everyone hear me, on mute,
  have a great day, have a good day, have a nice day, have a lovely day, have a good one,
  have a good weekend, see you later, see you soon, see you next, see you then, speak soon,
  talk soon, bye, bye-bye, goodbye, that will be all, that is all i, that is all for,
  that is all from, that is it from, sounds good to me, sounds great to me`);

/** A clause that opens with one of these is about the conversation, not about its subject. */
export const FRAMING_OPENERS = definePhrases(`
  welcome, see you, voice memo, quick voice memo, voice note, quick note, here is my,
  time for our`);

export const CALLER_INTRODUCTIONS = definePhrases(`this is, it is, i am`);
export const CALLER_SUFFIXES = definePhrases(`here, speaking`);

/** Dictated during a call, usually across several segments, so a note would hold only a part. */
export const PERSONAL_IDENTIFIERS = definePhrases(`
  date of birth, account number, policy number, order number, reference number, card number,
  member number, booking reference, phone number, zip code, postcode, post code, security code,
  my address, your address, your name, your full name, your last name, your surname`);

export const SALUTATIONS = definePhrases(
  `hi, hiya, hello, good morning, good afternoon, good evening`
);
