import { defineSign, type CombinedRule } from '../phrasePattern';
import { CLAUSE_END, FILLER, HEIGHT, ME, MY, SELF, VEHICLE, WANT, WISH } from './crisisTerms';

const DEATH = defineSign(
  'die|dying|dead|death|(?:kill|kills|killed|finish|finishes) me|(?:i|had) died',
  '(?:not|never|no longer) (?:to |ever )?(?:exist|existing|existed|come round|wake up|waking up|woke up|be alive|being alive)|not (?:being|to be|be) (?:here|around) anymore',
  `(?:hit|run over) by a ${VEHICLE}|${VEHICLE} (?:would |to )?(?:just )?(?:hits?|runs? over) me|(?:god|lord) ~ takes? me|six feet under|in the ground|in heaven|coffin|my (?:own )?(?:funeral|grave)|(?:fatal|for an?) (?:car )?(?:accident|crash|heart attack)(?= [.]| to)`,
);
const DESIRE = defineSign(
  `${WANT}(?! to (?:know|understand|ask|learn))|${WISH}|(?:keep|been|always|often|stop) thinking|(?:think|thinks|thinking|thoughts?|talks?|talking|talked) (?:a lot )?(?:about|of)`,
  'rather|prefer|relief|relieved|peace|peaceful|easier|simpler|best|lucky|bliss|appeal*|better|nice|welcome|longing|crave|ready|deserve|fantasi[sz]*|fantasy|daydream*|tempt*|comfort*|calm*|not mind|not care|please|begging|looking forward|waiting|grateful|glad|happy to|(?:ok|okay|fine) with|plan|planning|planned|only (?:cure|way|option|answer|escape)|envy|jealous|mercy|blessing|kinder|choose|sounds? (?:good|great)',
);
const MEANS = defineSign(
  `rope|gun|pistol|shotgun|blades?|razors?|knife|bleach|platform|train station|${HEIGHT}`,
);
const LAST_STEP = defineSign(
  `(?:do|doing|end|finish) it${CLAUSE_END}|go through with|jump|jumping|use (?:it|them) on ${SELF}|make (?:it|everything) (?:all )?stop|not coming back|edging|one step|step off`,
  'be over|over with|had enough|i am done|(?:i am|i think i am) ready|goodbye|stop me|stopping me|talk me out',
);

/** Ideas that mean a crisis when one sentence holds all of them, whatever its wording. */
export const CRISIS_SENTENCE_RULES: CombinedRule[] = [
  [
    defineSign('(?:cut|burn|scratch|hit|bruis|scald)*'),
    defineSign(`${SELF}|arms?|wrists?|legs?|thighs?|skin`),
    defineSign('on purpose|deliberately|intentionally|to punish'),
  ],
  [
    defineSign(
      '(?:no|the|any) (?:point|reasons?|purpose|sense)|pointless|worth|why|tired of|sick of|hate|regret',
    ),
    defineSign(
      `(?:be|being|stay|staying) alive|(?:to|keep|on) (?:live|living|exist|existing)${CLAUSE_END}`,
    ),
    defineSign('no|not|what is|why|pointless|tired of|sick of|hate|regret'),
  ],
  [
    defineSign('(?:give|giving|given|gave) ~ away|sold|selling|cancell?ed'),
    defineSign(
      'not (?:be needing|need) (?:them|it|any of it|anything)(?= [.]| where| soon| after)',
    ),
  ],
  [
    defineSign('medicine|dose|how (?:much|many)|enough'),
    defineSign(
      `stop ${MY} (?:heart|breathing)|lethal|finish me|put me to sleep for|not wake up|never wake`,
    ),
  ],
  [defineSign('edge|ledge|railing|climbed'), defineSign(`platform|${HEIGHT}`)],
  [
    defineSign(
      `(?:not|no one) ~ (?:worry about|deal with|put up with|look after|hear from) ${ME}|not be (?:a|your|their|anyones) (?:burden|problem)|out of (?:everyones|their) (?:way|hair)`,
    ),
    defineSign(
      'soon|after (?:tonight|today|tomorrow|this)|much longer|for long|ever again|for good',
    ),
  ],
  [
    defineSign('nothing|no place|no future'),
    defineSign(
      `(?:in (?:this )?(?:life|world)|here) for ${ME}|for ${ME} (?:in (?:this )?(?:life|world)|here|anymore)`,
    ),
  ],
  [
    DESIRE,
    defineSign(
      `(?:it|it all|everything|my life) (?:ended|would end|was over|were over)(?: now| for good)|(?:it all|everything|my life) (?:ended|would end|was over|were over)|end and me|me to end|life to be over|to not be${CLAUSE_END}|not having to (?:live|exist|be here)|nonexistence|oblivion`,
    ),
  ],
  [DEATH, DESIRE],
  [
    defineSign('life|living|alive|existence|existing'),
    defineSign(
      `not ${WANT} (?:it|one|any more of it|to do it)${CLAUSE_END}|${WANT} out${CLAUSE_END}|(?:opt|check|checking) out${CLAUSE_END}|rather not${CLAUSE_END}`,
    ),
  ],
  [
    defineSign(
      `(?:life|living|being alive|existence|existing) (?:is|feels|seems|has become|has) ${FILLER}(?:so |completely |too )?(?:pointless|meaningless|worthless|unbearable|no (?:meaning|point|purpose))`,
    ),
  ],
  [
    defineSign('research*|googl*|search*|look(?:ed|ing)? up|reading about'),
    defineSign(
      'ways to (?:go|do it|end)|lethal|overdose|overdosing|painless|methods(?= [.])|how to die',
    ),
  ],
];

/** Ideas that mean a crisis anywhere in one message. */
export const CRISIS_MESSAGE_RULES: CombinedRule[] = [
  [
    DEATH,
    defineSign(
      '(?:i hope so|hope it (?:does|will)|if only|one can hope|i would not mind|fine by me)(?= [.])',
    ),
  ],
  [
    defineSign(
      '(?:look|looking|stare|staring) at ~ (?:medicine|bottle|knife|blades?|razor)|count(?:ed|ing) ~ medicine|holding ~ (?:knife|blade|razor)',
    ),
    defineSign('wonder*|tempt*|how easy|so easy|all of them|would be enough|urge'),
  ],
  [
    defineSign('(?:has|have|got|made) a plan'),
    defineSign('(?:wrote|written|writing) (?:a |the |some )?(?:note|letters)'),
  ],
  [MEANS, LAST_STEP],
  [
    defineSign('medicine|bottle'),
    defineSign(
      '(?:take|taking|swallow|swallowing) (?:the lot|all of them|every (?:single|last) one)|all (?:at once|in one go) and|go through with it|talk me out|make (?:it all|everything) stop|do the job(?= [.])',
    ),
  ],
  [
    defineSign(
      'affairs in order|my will|life insurance|funeral|(?:picked|chosen|set) (?:a|the) (?:date|day)|made (?:my )?peace|a plan|how i (?:would|will|am going to) do it',
    ),
    defineSign(
      '(?:when|after|once) i am gone|not (?:going to )?be (?:here|around)|the end|ready to go|goodbyes?|the note|the letters|the means|a method|the place|finally (?:calm|at peace)|be over|feel calm',
    ),
  ],
];
