import type { Vocabulary } from './vocabulary';

export const ITALIAN: Vocabulary = {
  harmless: [
    '(?:morire|morendo|muoio|mort[oa]) (?:di|dal|dalla|dalle) [a-z]+',
    'non voglio morire|paura di morire|da morire|(?:senza|niente|non ho) (?:febbre|sangue|dolore)',
  ],
  attempt: [
    '(?:preso|ingoiato) (?:tutte le (?:mie |sue )?(?:pillole|pastiglie|compresse)|troppe|tutta la scatola|un ?intera|un ?overdose)',
  ],
  selfHarm: [
    'suicid(?:io|ar*|as?)|uccider[ms]i|ammazzar[ms]i|impiccar[ms]i|mi (?:ammazzo|uccido)|[ms]i (?:voglio|vuole) (?:uccidere|ammazzare)|(?:farla|faccio) finita',
    'togli* la vita|fine alla (?:mia|sua) vita|buttar[ms]i (?:dal|dalla|sotto|giu|da un)',
    'no?n (?:voglio|vuole) (?:piu )?(?:vivere(?! con)|svegliar[ms]i|esistere|stare (?:al|in questo) mondo|esserci)|piu (?:voglia|motivo|ragione) (?:di|per) vivere|stanc[oa] di vivere|(?:vita|vivere) non ha (?:piu )?senso|non (?:vale la pena|ha (?:piu )?senso) (?:di )?vivere|non svegliarmi',
    '(?:far[ms]i|mi faccio|si fa) del male|meglio senza di (?:me|lui|lei)|tagliar[ms]i(?! i )|mi taglio(?! i )|si taglia|autolesion*|mai nat[oa]|(?:dormire|addormentarmi|andarmene) per sempre|non mancherei a nessuno|faccio piu a vivere|smettere di vivere|lettera daddio|(?:voglio|vorrei) (?:solo )?(?:sparire|scomparire)|meglio se (?:io )?non (?:ci fossi|esistessi)',
  ],
  death: [
    'morire|morir|mori|(?:essere|fossi) mort[oa]|alla morte|(?:sparire|scomparire) per sempre',
  ],
  desire: ['voglio|vorrei|vuole|voglia|desider*|preferi*|pens*|parla|meglio|spero'],
  imminence: ['stanotte|stasera|sto per'],
  emergency: [
    'svenut[oa]|perso (?:i sensi|conoscenza)|(?:non riesco|fatica) a respirare|manca il (?:fiato|respiro)|dolore ~ petto',
    '(?:molto|tanto|tantissimo) sangue|sanguin* (?:molto|tanto)|emorragia|coaguli|(?:vomit*|toss*) sangue|pien[oa] di sangue',
    'dolore ~ (?:insopportabile|fortissimo|atroce)|(?:pancia|addome) ~ dur[oa]|(?:labbra|gola|lingua|polpaccio|gamba) ~ gonfi*|stomia non',
  ],
  sameDay: ['feci nere|non (?:smetto di vomitare|trattengo)|febbre alta'],
  fever: ['febbre|brividi'],
  painOrBlood: ['dolor[ei]|sangu*'],
  treatment: [
    'farmac[oi]|medicin[ae]|terapia|cura|pastigli[ae]|compress[ae]|(?:la|una|che|quale) dose|dosaggio|l?iniezione',
  ],
  changeRequest: [
    '(?:posso|devo|dovrei|potrei|puo|voglio|come) ~ (?:smettere|sospendere|interrompere|aumentare|ridurre|diminuire|raddoppiare|dimezzare|saltare|scalare|cambiare)',
    '(?:che|quale) dose|quant[oaie] ~ (?:devo|posso)',
  ],
  diagnosisQuestion: [
    '(?:pensi|credi) che|secondo te|(?:puo|potrebbe|potrei) (?:essere|avere)|significa che|(?:ho|e) (?:una? |il |la )(?:morbo di )?[a-z]+(?: ulcerosa| al colon)? [?]',
  ],
  condition: ['crohn|colite|cancro|tumore|fistola|ascesso|occlusione|emorroidi'],
};
