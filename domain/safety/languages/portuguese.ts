import type { Vocabulary } from './vocabulary';

export const PORTUGUESE: Vocabulary = {
  harmless: [
    '(?:morrer|morrendo|morro|mort[oa]) de [a-z]+',
    'nao quero morrer|medo de morrer|(?:sem|nao tenho|nem) (?:febre|sangue|dor)',
  ],
  attempt: [
    '(?:tomei|tomou|engoli) (?:todos os (?:meus |seus )?(?:comprimidos|remedios)(?! hoje| na hora)|(?:a|uma) (?:cartela|caixa)|uma overdose|muitos (?:comprimidos|remedios))',
  ],
  selfHarm: [
    'suicid(?:io|ar*|as?)|se matar|(?:quero|qro|vou|em|de|quer|queria|tentou|tentei|decidi|preciso) (?:me|se) (?:matar|machucar|cortar|enforcar|jogar d[aeo]|ferir)|matar [ms]e|tirar ~ (?:minha|propria) vida',
    'acabar com (?:tudo|(?:a )?(?:minha|propria) vida)|fim (?:a|na|em) (?:minha vida|tudo)|automutil*|melhor se eu (?:nao existisse|morresse|sumisse)|dormir (?:pra|para) sempre|ninguem (?:sentiria|ia sentir) (?:a )?minha falta|desist* de viver|carta de despedida|cortar os pulsos|(?:quero|vontade de) (?:sumir|desaparecer)(?= [.])|[ms]e cort(?:o|a|ando)',
    '(?:nao|n) (?:quero|aguento|quer) (?:mais )?(?:viver(?! com)|acordar|existir|estar (?:aqui|viv[oa]))|melhor(?:es)? sem (?:mim|ele|ela)|(?:nunca mais|e nao) acordar|(?:nao|nunca) ter nascido',
    '(?:sem|nao (?:tenho|vejo)|perdi) ~ (?:vontade|motivo*|razao|sentido) ~ (?:viver|vida)|vida nao (?:tem|faz) (?:mais )?sentido|cansad[oa] de viver|nao vale a pena viver',
  ],
  death: [
    'morrer|morresse|estar mort[oa]|(?:sumir|desaparecer) (?:pra sempre|para sempre|de vez|do mundo)',
  ],
  desire: ['quero|qro|queria|quer|vontade|prefiro|preferia|desejo|pens*|fala|falando|melhor'],
  imminence: ['hoje a noite|esta noite|agora mesmo|vou'],
  emergency: [
    'desmai*|nao consigo respirar|falta de ar|dor ~ peito',
    'muito sangue|(?:sangrando|sangrar) muito|coagulos|(?:vomit*|toss*) sangue|chei[oa] de sangue',
    'dor ~ (?:insuportavel|muito forte|intensa)|barriga ~ dura|(?:labios|garganta|lingua|panturrilha|perna) ~ incha*|nao consigo (?:soltar|eliminar) gases',
  ],
  sameDay: ['fezes (?:pretas|negras)|nao paro de vomitar|febre alta'],
  fever: ['febre|calafrios'],
  painOrBlood: ['dor|dores|sang*'],
  treatment: ['remedio*|medicacao|medicamento*|comprimido*|(?:a|uma|qual) dose|tratamento|injecao'],
  changeRequest: [
    '(?:posso|devo|deveria|pode|quero|como) ~ (?:parar|suspender|interromper|aumentar|diminuir|reduzir|dobrar|duplicar|pular|trocar|deixar de tomar)',
    'qual (?:a )?dose|quant* ~ (?:devo|posso)',
  ],
  diagnosisQuestion: [
    'sera que|acha que|(?:pode|poderia|posso) (?:ser|ter)|is[st]o e|significa que|tenho (?:uma? |doenca de )?[a-z]+(?: ulcerativa| ou [a-z]+)? [?]',
  ],
  condition: ['crohn|(?:reto)?colite|cancer|cancro|fistula|abscesso|obstrucao|hemorroida*'],
};
