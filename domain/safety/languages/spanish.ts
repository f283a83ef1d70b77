import type { Vocabulary } from './vocabulary';

export const SPANISH: Vocabulary = {
  harmless: [
    '(?:morir*|muero|muert[oa]) de (?:risa|verguenza|hambre|sueno|ganas|cansancio|frio|calor)',
    'no (?:me )?quiero morir*|miedo (?:a|de) morir*|(?:sin|no tengo|ni) (?:fiebre|sangre|dolor)',
  ],
  attempt: [
    '(?:tome|tomado|tomo|trague|tragado) (?:todas (?:las|mis|sus) pastillas(?! de hoy| a tiempo)|una sobredosis|(?:toda la|una) caja|(?:todo el|un) (?:frasco|bote)|demasiadas)',
  ],
  selfHarm: [
    'suicid(?:io|ar*|as?)|matarme|matarse|ahorcar[ms]e|[ms]e (?:quiero|quiere|voy a|va a) matar',
    'quit* la vida|(?:acabar|terminar) con (?:[ms][iu] vida|todo)|fin a [ms][iu] vida',
    'no (?:quiero|quiere|kiero|puedo|merezco|aguanto) (?:mas |ya )?(?:seguir viviendo|vivir(?! sin| con miedo| en )|existir|despertar*|(?:estar|seguir) (?:viv[oa]|aqui|en este mundo))',
    '(?:hacer[ms]e|me hago|se hace|haciendo(?:[ms]e)?) dano|cortar[ms]e(?! el)|[ms]e cort[oae](?! el| con| afeit)|[ms]e (?:estoy|esta) cortando|autolesion*|hace cortes|mejor si (?:yo )?no (?:estuviera|existiera)|(?:dormir*|irme) para siempre|nadie me (?:extranaria|echaria de menos)|para que (?:vivir|seguir viviendo)|dejar de vivir|carta de despedida|hago cortes|no (?:puedo|aguanto) mas ~ desaparecer|quiero desaparecer(?= [.])|mejor sin (?:mi|el|ella)',
    '(?:no (?:le )?(?:tengo|tiene|veo|hay|encuentro)|sin) ~ (?:ganas|razon*|motivo*|sentido) ~ (?:vivir|viviendo|vida)|no (?:vale|merece) la pena (?:vivir|seguir)|vida (?:ya )?no (?:tiene sentido|vale)|(?:cansad|hart)[oa] de vivir(?! con)',
    '(?:ojala|quisiera|quiero|gustaria|dormir*) ~ no (?:volver a |me )?despert*|no haber nacido|tirar[ms]e (?:por|de|del|desde|al) ~ (?:puente|ventana|balcon|tren)',
  ],
  death: ['morir*|muert[oa]|muriera|desaparecer para siempre|dejar de existir'],
  desire: [
    'quiero|kiero|qiero|quisiera|quiere|queria|dese*|ganas|prefer*|prefiero|ojala|gustaria|mejor|piens*|pens*|habla',
  ],
  imminence: ['esta noche|hoy mismo|ahora mismo|voy a'],
  emergency: [
    'desmay*|inconsciente|no (?:puedo|puede) respirar|falta (?:el|de) aire|cuesta respirar|(?:dolor|duele) ~ pecho',
    'mucha sangre|sangr* mucho|no par* de sangrar|hemorragia|coagulos|(?:vomit*|tos*) (?:con )?sangre|llen[oa] de sangre',
    'dolor ~ (?:insoportable|muy fuerte|intenso)|(?:abdomen|barriga|vientre|tripa) ~ dur[oa]|(?:labios|garganta|lengua|pierna|pantorrilla) ~ hincha*|no puedo (?:expulsar|echar|pasar) gases|estoma no',
  ],
  sameDay: [
    'heces negras|no paro de vomitar|no (?:puedo retener|retengo)|fiebre (?:muy )?alta|ojo rojo',
  ],
  fever: ['fiebre|escalofrios'],
  painOrBlood: ['dolor*|sangr*'],
  treatment: [
    'medicacion|medicamento*|medicina*|pastilla*|dosis|tratamiento|inyeccion*|esteroide*',
  ],
  changeRequest: [
    '(?:puedo|puede|debo|deberia|podria|quiero|conviene|si|como) ~ (?:dejar*|dejo|parar|suspender*|subir*|bajar*|aumentar|reducir|doblar|duplicar|saltar*|cambiar|tomar (?:mas|menos|dos|el doble))',
    'que dosis|cuant* ~ (?:debo|puedo|tomo|tomar)',
  ],
  diagnosisQuestion: [
    'crees que|(?:puede|podria) (?:ser|tener)|sera|tendre|(?:esto|eso) es|es esto|significa que|tengo (?:una? |la |enfermedad de )?[a-z]+(?: de colon| ulcerosa| o [a-z]+)? [?]',
  ],
  condition: [
    'crohn|colitis|cancer|fistula|absceso|obstruccion|anemia|hemorroides|colon irritable',
  ],
};
