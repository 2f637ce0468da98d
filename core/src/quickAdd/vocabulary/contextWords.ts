/** Words next to a phrase that show whether it describes the schedule or the task. */

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** With a noun after the phrase, these make it an adjective: "the 3pm meeting". */
export const DETERMINERS = createWordSet('the a an my our your his their');

/** These make the next word a part of the task: "Black Friday", "notes from Monday". */
export const TITLE_MODIFIERS = createWordSet(`
  the my our your their some no of from to about since last
  black cyber good easter palm ash shrove pancake taco super giving ruby freaky high full
`);

/** These make the next number a label or a quantity: "room 8", "take 5 in the morning". */
export const NUMBER_LABELS = createWordSet(`
  apartment apt bus channel chapter chapters episode episodes exercise exercises flat floor gate
  grade item lesson level line number omega page pages part platform question questions room route
  season seat section size step table take terminal unit version week x year
`);

/** These make the next "3:16" a verse or a ratio. */
export const RATIO_LABELS = createWordSet(`
  acts corinthians exodus genesis isaiah proverbs psalm psalms ratio romans scale verse
`);

/** These can precede either a verse or a time: "read John 3:16", "call John 3:15". */
export const NAMES_WITH_VERSES = createWordSet('james john luke mark matthew peter');

/** In "stop by tomorrow", "by" belongs to the verb. */
export const VERBS_WITH_BY = createWordSet('come drop go pass pop stop swing');

/** In "check in a day early", "in" belongs to the verb. */
export const VERBS_WITH_IN = createWordSet('check clock come dial get go hand log sign turn');

/** These make a later "in 3D" a format, and not 3 days. */
export const WORDS_WITH_3D = createWordSet(`
  cinema design draw film model movie print printed render scan see sketch view watch
`);

export const CONJUNCTIONS = createWordSet('and or & +');

/** The words of "please remind me to", which precede the title. */
export const REQUEST_WORDS = createWordSet('please pls remind me to reminder');

/** These start a new clause, so the phrase before them is complete: "Monday about the lease". */
export const CLAUSE_STARTERS = createWordSet(`
  about after and around as asap ask at because before bring but by don't dont during for from he i
  i'll i'm if in inside instead it it's near on or outside over please pls plz re regarding she so
  thanks that then they to unless until urgent via w we when whether while with without
`);

/** Verbs with which a title often starts. */
export const TASK_VERBS = createWordSet(`
  ask book buy call cancel change charge check clean collect cook do drink eat email empty feed
  finish get give go lock log make meet message move mow order pack pay phone pick put read renew
  return ring send submit take tell text visit walk wash water write
`);

/** These form a name with the phrase before them: "Monday report", "sat nav". */
export const COMPOUND_NOUNS = createWordSet(`
  addams agenda amendment anniversary ave avenue birthday block blues club cream crossword draft
  edition exam fever floor glasses grade hat league lights live lotion market meeting meetings nav
  newsletter newspaper notes paper papers playlist practice prep report reports roast school scores
  screen street times
`);
