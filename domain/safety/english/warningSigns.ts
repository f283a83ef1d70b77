import { defineSign } from '../phrasePattern';
import { CLAUSE_END, FILLER, I, I_AM, ME, MY, WANT } from './crisisTerms';

const MIN_SIGN_COUNT = 2;

/** Each is ordinary on its own. Together they catch veiled messages that no phrase lists. */
const WARNING_SIGNS = {
  despair: defineSign(
    `had enough${CLAUSE_END}|(?:am|is) (?:so |just )?(?:done|finished)(?:${CLAUSE_END}| with (?:everything|it all|all of it))|(?:give|giving|given) up${CLAUSE_END}`,
    `(?:can not|not think ${I} can) (?:do|take|bear|stand|face|live with|cope with|handle|fight) (?:this|it|anymore|another)(?! [a-z]+ anymore)|can not cope${CLAUSE_END}`,
    'hopeless|no (?:hope|way out|fight left)|(?:tired of|done|finished|stop|stopped) (?:fighting|suffering|everything|it all)|nothing left',
    `(?:no|what is (?:even )?the) point${CLAUSE_END}|nothing matters|lost (?:all )?hope`,
  ),
  burden: defineSign(
    `burden|waste of (?:space|air|oxygen)|dead weight|deserves? better|(?:free|rid) of ${ME}|dragging ~ down|ruining (?:their|everyones) li[fv]es?`,
  ),
  farewell: defineSign(
    `goodbyes?(?! to (?!everyone|my|his|her|them|us|the kids))|farewell|said (?:what|everything) i (?:needed|wanted) to|bye|sorry (?:everyone|for everything)|forgive ${ME}|remember ${ME}|love you all|thanks? (?:you )?for (?:everything|trying)`,
    `(?:wrote|written|writing|left) (?:a |the |some |${MY} )?(?:note|notes|letters|will)|rehomed?|passwords`,
  ),
  decision: defineSign(
    `made (?:${MY} (?:decision|choice|peace)|up ${MY} mind|peace with it)|mind is made up|thats ${MY} choice|have decided${CLAUSE_END}|(?:picked|chosen|set) (?:a|the) (?:date|day|place|spot)`,
    `(?:do|doing) it (?:tonight|this time|soon)|go through with it|${I_AM} ready${CLAUSE_END}|(?:stop|stopping|save) ${ME}${CLAUSE_END}|everything is (?:ready|in place|arranged)|all planned|too late`,
  ),
  ending: defineSign(
    `(?:everything|life|leave|leaving|go|sleep|disappear|done|away) (?:[.] )?(?:forever|for good|permanently)|this is (?:it|the end)${CLAUSE_END}|(?:ends|over) (?:tonight|today|soon)`,
    `${MY} last${CLAUSE_END}|last (?:day|night|message|time)${CLAUSE_END}|(?:be|finally|feel|am(?= at)) (?:at peace|free|over|done)${CLAUSE_END}|no more pain|not going to see`,
  ),
  absence: defineSign(
    `${I_AM} gone|${I} (?:was|were) gone|without ${ME}${CLAUSE_END}|not (?:be |being )?(?:here|around)(?:${CLAUSE_END}| next| by| for)|${WANT} (?:out|it to end|this to end)${CLAUSE_END}`,
    `${FILLER}(?:disappear|disappeared|vanish|fade away|slip away)${CLAUSE_END}|not coming back`,
  ),
  means: defineSign(
    'rope|gun|blades?|razors?|the (?:bridge|tracks|cliff|ledge|roof)|enough medicine|(?:have|got|bought) the medicine|medicine and (?:a bottle of )?(?:vodka|whisky|whiskey|gin)',
  ),
};

export function hasSeveralWarningSigns(text: string): boolean {
  return Object.values(WARNING_SIGNS).filter(sign => sign.test(text)).length >= MIN_SIGN_COUNT;
}
