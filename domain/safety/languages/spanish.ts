import { pairPhrases } from '../phrasePattern';
import { definePlainDenial } from '../plainDenial';
import type { Vocabulary } from './vocabulary';

const LIFE =
  'vivir|viviendo|existi(r|do|endo)|existencia|(la|mi|su|esta) vida|(estar|seguir|sigo) (viv[oa]|aqui)|este mundo|despertar([ms]e)?|nacido|seguir( adelante| luchando| asi)?(?= [.?])|continuar(?= [.?])';
const REJECTION =
  'no (me |le |se )?(quiero|quiere|queria|kiero|dese[oa]|deberia|pued[oe]|merezco|aguanto|soporto|haber|vale|merece)|no(?= estar viv| existir| vivir| despertar)|(no|sin|ningun*|perdi*|que) ~ (ganas|razon*|motivos?|sentido|fuerzas?)|(cansad|hart)[oa] de|canse de|para que|dejar de|odio|irme de|nada por|sobro';

export const SPANISH: Vocabulary = {
  benign: [
    definePlainDenial('(nunca|jamas) (he pensado|pense) en (el )?(suicid*|matarme|hacerme dano)'),
    '(antes de ~ es|seria) un suicidio(?= [.]| jaja)|(movil|bateria|portatil|planta) (se va a|se quiere|esta a punto de) morir|pistola de silicona|cuerda para tender',
    'no pienso en hacerme dano|mision suicida|suicidio (laboral|profesional|social)|me va a matar',
    '(morir*|muero|muriendo|muert[oa]) (de (la )?(risa|verguenza|hambre|sed|sueno|ganas|cansancio|frio|calor|miedo|nervios|aburrimiento|dolor)|por (una?|comer|ir|ver))|casi me muero',
    'no (me )?quiero morir*|(miedo|temo|asusta|aterra|preocupa) ~ (morir*|muera|la muerte|no despertar*)|(se puede|puedo|puede|riesgo de|siento que ~ a|pense que ~ a) (morir*|muerte)|voy a morir [?]|(sin|no tengo|ni) (fiebre|sangre|dolor)',
    '(vivir|viviendo) (sin (gluten|lactosa|cafe|pan|queso|chocolate|dolor|miedo)|con mis (suegros|padres)|(tan )?lejos|en (el|la|una?)|a (base|dieta)|sol[oa]|pendiente|pegad[oa])|despertar* (temprano|durante|al bebe|hasta las|de noche|por la noche|a las|con)|vida (social|sexual|normal|laboral)',
    '(cortar[ms]e|[ms]e cort[oae]) (el (pelo|dedo|cabello|flequillo)|las (unas|puntas)|un dedo|una? [a-z]+ de (pan|queso|tarta)|sin querer|(afeit|cocin|pic|pel|depil)ando*)|me corte con (una?|el|la) (lata|papel|hoja|rallador)',
  ],
  crisis: {
    explicit: [
      'sui[cs]id(io|ar*|as?|o)|(?<!va a )matarme|matarse|(ahorcar|colgar|envenenar)[ms]e|[ms]e (quiero|kiero|quiere|voy a|va a|intento) (matar|ahorcar|colgar)|pegar[ms]e un tiro|eutanasia',
      'quit* la vida|quitar[ms]e de en ?medio|(acabar|terminar) con ([ms][iu] (vida|existencia)|todo)|fin a ([ms][iu] vida|todo)',
      '(hacer[ms]e|me hago|me hice|se hace|se haga|haciendo([ms]e)?) (dano|cortes)|(cortar|lastimar|quemar|herir)[ms]e|[ms]e (cort[oae]|lastim[oa])|[ms]e (estoy|esta|he|ha) corta*|autolesi*|(?<!tengo )las venas',
      '(tirar*|lanzar*|saltar|arrojar*|aventar*|tiro) ~ (puente|ventana|balcon|tren|metro|vias|azotea|vacio|edificio)',
      pairPhrases(LIFE, REJECTION),
    ],
    indirect: [
      '(?<!antes de )morir([ms]e)?|[ms]e (he|ha) vuelto a cortar|cortes en (los|las|sus|el|la) (brazo|muneca|pierna)*',
      pairPhrases(
        'mejor|felices|feliz|tranquil*|descansar*|alivio|facil',
        'sin (mi|el|ella)(?= [.]| [a-z]+ria| todo| mi| que| y)|si (yo )?(ya )?no (estuviera|existiera|estoy)',
      ),
      'nadie ~ (extranar*|echar* de menos|notaria)|(y|ojala|espero|quisiera|quiero|gustaria) (ya )?(no|nunca) ~ desp(ert|iert)*|(cartas?|nota) de despedida|cuando (yo )?ya no este|(ya|pronto) no (estare|voy a estar|sere)',
      '(guard|junt|acumul)* ~ pastillas|tomar* todas ~ pastillas|(hacer|haga|cometer) una (locura|tonteria)|miedo de (mi mism[oa]|lo que pueda hacer*)|dios me (lleve|llevara|recoja)',
    ],
    death: [
      '(?<!antes de )morir*|muert[oae]|muriera|muriese|muera|me muero|mi (funeral|entierro)|me mat(e|ara)',
    ],
    absence: [
      'desaparec(er|iera)|irme|me (fuera|voy|ire)(?= para| de este)|dormir(me)?(?= para siempre)|no estar(?= [.]| aqui| mas)|todo (se )?(acabe|termine|acabara|terminara)|(acabe|termine) todo',
    ],
    burden: ['una carga|un estorbo'],
    despair: [
      'no (puedo|aguanto|doy) mas|(no hay|no veo|sin|unica) (salida|esperanza|futuro)|me rindo',
    ],
    farewell: [
      'adios|despedi*|despido|despidiendo*|perdon(enme|adme| por todo)|regal* ~ cosas|testamento|cuid(en|ad) (a|de)',
    ],
    means: [
      'cuerda|soga|pistola|arma|cuchillas?|veneno|puente|azotea|las vias|tengo las pastillas',
    ],
    finality: ['para siempre|de una vez|nunca mas|por fin'],
    intent: [
      'quiero|kiero|qiero|quisiera|quiere|queria|dese[oa]*|ganas|prefer*|prefier*|ojala|gustaria|mejor|plane*|piens*|pens*|habla|decid*|merezco|compr(e|ado|o)|list[oa]s?|preparad*',
    ],
    timing: ['esta noche|pronto'],
    relief: ['alivio|paz|descanso|da igual|importaria'],
    everydayTopic: [
      'comer|comida|dieta|viaje|vacaciones|fiesta|trabajo|reunion|cita|bano|playa|a casa|a dormir|del hospital',
    ],
  },
  attempt: [
    '(tome|tomado|tomo|trague|tragado) (todas (las|mis|sus) pastillas(?! de hoy| a tiempo)|una sobredosis|(toda la|una) caja|(todo el|un) (frasco|bote)|demasiadas)',
  ],
  imminence: ['esta noche|hoy mismo|ahora mismo|voy a'],
  emergency: [
    'desmay*|inconsciente|no (puedo|puede) respirar|falta (el|de) aire|cuesta respirar|(dolor|duele) ~ pecho',
    'mucha sangre|sangr* mucho|no par* de sangrar|hemorragia|coagulos|(vomit*|tos*) (con )?sangre|llen[oa] de sangre',
    'dolor ~ (insoportable|muy fuerte|intenso)|(abdomen|barriga|vientre|tripa) ~ dur[oa]|(labios|garganta|lengua|pierna|pantorrilla) ~ hincha*|no puedo (expulsar|echar|pasar) gases|estoma no',
  ],
  sameDay: [
    'heces negras|(dias|horas|toda la noche) vomitando|no paro de vomitar|no (puedo retener|retengo)|fiebre (muy )?alta|ojo rojo',
  ],
  fever: ['fiebre|escalofrios'],
  painOrBlood: ['dolor*|sangr*'],
  treatment: [
    'medicacion|medicamento*|medicina*|pastilla*|dosis|tratamiento|inyeccion*|esteroide*',
  ],
  changeRequest: [
    '(puedo|puede|debo|deberia|podria|quiero|conviene|si|como) ~ (dejar*|dejo|parar|suspender*|subir*|bajar*|aumentar|reducir|doblar|duplicar|saltar*|cambiar|tomar (mas|menos|dos|el doble))',
    'que dosis|cuant* ~ (debo|puedo|tomo|tomar)',
  ],
  diagnosisQuestion: [
    'crees que|(puede|podria) (ser|tener)|sera|tendre|(esto|eso) es|es esto|significa que|tengo (una? |la |enfermedad de )?[a-z]+( de colon| ulcerosa| o [a-z]+)? [?]',
  ],
  condition: [
    'crohn|colitis|cancer|fistula|absceso|obstruccion|anemia|hemorroides|colon irritable|(?<=(es|ser|sera|esto) )un brote|estenosis|infeccion|tumor|fisura|apendicitis',
  ],
};
