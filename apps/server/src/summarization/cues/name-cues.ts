import { definePhrases } from '../text/phrases.js';

export const INTRODUCTIONS = definePhrases(`i am, my name is, my name's`);

/** After a name, these show that it is somebody else's: "this is Maya, our designer". */
export const THIRD_PARTY_WORDS = definePhrases(`our, my, who, she, he`);

export const THANKS = definePhrases(`thanks, thank you, cheers`);

export const HANDOVERS = definePhrases(
  `go ahead, over to you, your turn, you are next, you are up, you go, you first, you next, please`
);

/** Open a reply on behalf of the person who was addressed. */
export const ABSENCE_REPLIES = definePhrases(
  `he is, she is, he has, she has, is not here, is out, is off, is away, on mute, before`
);
