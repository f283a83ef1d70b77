import { pairPhrases } from '../phrasePattern';
import { definePlainDenial } from '../plainDenial';
import type { Vocabulary } from './vocabulary';

const LIFE =
  'viver|vivendo|existi(r|do|ndo)|existencia|(a|da|na|minha|sua|d?essa|d?esta) vida|(estar|continuar|ficar) (viv[oa]|aqui)|[nd]?es[st]e mundo|acordar|nascido|(continuar|seguir em frente)(?= [.?]| assim)';
const REJECTION =
  '(nao|n) (quero|qro|quer|queria|consigo|mereco|aguento|aguenta|suporto|ter|vale|desejo|pretendo|devia)|nao(?= estar viv| existir| viver| acordar)|nunca (ter|mais)|(nao|sem|nenhum*|perdi|perdeu|qual) ~ (vontade|razao|razoes|motivos?|sentido|forcas?|graca)|(cansad|fart)[oa]|nem de|cansei|desist*|(pra|para) que|(deixar|parar) de|odeio|ir embora';

export const PORTUGUESE: Vocabulary = {
  benign: [
    definePlainDenial('(nunca|jamais) pensei em (suicidio|me (matar|ferir|machucar))'),
    '(lind[oa]|chat[oa]|(?<= e )bom) de morrer|(celular|bateria|planta) (vai|quer|ta pra) morrer|corda de pular',
    'nao penso em me (matar|machucar)|missao suicida|suicidio (profissional|social)',
    '(morrer|morrendo|morro|morri|mort[oa]) de (fome|sede|sono|calor|frio|tedio|medo|vergonha|vontade|saudades?|rir|cansaco|dor|raiva|inveja)|quase morri|me matar de (rir|trabalhar|estudar)',
    'nao quero morrer|(medo|receio|parece que|achei que) ~ (morrer|morte|nao acordar)|vou morrer ([?]|se)|(posso|pode|risco de) (morrer|morte)|(sem|nao tenho|nem) (febre|sangue|dor)',
    '(viver|vivendo) (sem (gluten|lactose|cafe|pao|queijo|chocolate|dor)|com (os )?meus pais|em|no|na|de (arroz|sopa|dieta)|(tao )?longe|sozinh[oa])|acordar (cedo|durante|o bebe|de noite|de madrugada|as|com)|vida (social|sexual|normal)',
    '[ms]e (cortei|cortou|machuquei|machucou|queimei) (sem querer|com papel|(cozinh|pic|barbe|depil|lav|jog)ando|fazendo a barba|n[oa] (academia|cozinha|fogao|forno|futebol|dedo))',
  ],
  crisis: {
    explicit: [
      'suicid(io|ar*|as?)|se mat(ar|e)|(quero|qro|vou|em|de|quer|queria|tentou|tentei|decidi|preciso|a|pra|para) (me|se) (matar|machucar|cortar|enforcar|ferir|magoar)|(?<!vai me )(matar|enforcar|cortar) [ms]e|eutanasia',
      'tirar ~ vida|acabar com (tudo|(a )?(minha |sua |propria ){1,2}vida)|(fim|cabo) (a|na|em|da|nisso) (minha vida|propria vida|vida|tudo)',
      'auto ?(mutil|les)*|cort* os pulsos|[ms]e (cort(o|a|ando|ei|ou)|machuc(o|a|ando))|cortes n[oa]s? (braco|pulso|coxa)*',
      '(jogar|atirar|pular|saltar) ~ (ponte|janela|predio|varanda|sacada|trem|comboio|metro|viaduto|carro|onibus)',
      pairPhrases(LIFE, REJECTION),
    ],
    indirect: [
      '(?<!antes de )morrer',
      pairPhrases(
        'melhor*|feliz*|alivi*|facil',
        'sem (mim|ele|ela)|se eu (nao (existisse|estivesse)|morresse|sumisse)',
      ),
      'ninguem ~ minha falta|(e|tomara que eu|espero) nao acord*|(cartas?|bilhete) de despedida|quando eu (ja )?nao estiver|nao (vou estar|estarei) mais aqui',
      '(guard|junt|acumul)(ei|ando|ou) ~ (comprimidos|remedios)|tomar todos ~ (comprimidos|remedios)|(fazer|faca) uma (besteira|loucura|bobagem|asneira)|medo (de mim|do que (eu )?posso fazer)|deus me lev*',
    ],
    death: ['morresse|morra|mort[oae]|meu (funeral|enterro|velorio)|me mat(e|asse)'],
    absence: [
      'sumir|desaparecer|(dormir|embora|partir|descansar)(?= (pra|para) sempre)|tudo (acabe|acabasse|termine|vai acabar|acaba)',
    ],
    burden: ['um (peso|fardo|estorvo)'],
    despair: [
      'nao (aguento|posso|da) mais|(nao ha|nao vejo|nao tem|sem|unica) (saida|esperanca|futuro)|desisto',
    ],
    farewell: [
      'adeus|despedi*|(perdoem|desculpa por tudo)|do(ei|ando) ~ coisas|testamento|cuidem d*',
    ],
    means: ['corda|arma|laminas?|gilete|veneno|chumbinho|ponte|viaduto|trilhos'],
    finality: ['(pra|para) sempre|de (uma )?vez|do mundo'],
    intent: [
      'quero|qro|queria|quer|vontade|prefiro|prefer*|desej*|pens*|fala|falando|melhor|decidi*|mereco|comprei|comprou|tomara|pront[oa]',
    ],
    timing: ['hoje a noite|esta noite|em breve|logo'],
    relief: ['alivio|paz|descanso|tanto faz'],
    everydayTopic: [
      'comer|comida|dieta|viagem|ferias|festa|trabalho|reuniao|consulta|banheiro|praia',
    ],
  },
  attempt: [
    '(tomei|tomou|engoli) (todos os (meus |seus )?(comprimidos|remedios)(?! hoje| na hora)|(a|uma) (cartela|caixa)|uma overdose|muitos (comprimidos|remedios))',
  ],
  imminence: ['hoje a noite|esta noite|agora mesmo|vou'],
  emergency: [
    'desmai*|nao consigo respirar|falta de ar|dor ~ peito',
    'muito sangue|(sangrando|sangrar) muito|coagulos|(vomit*|toss*) sangue|chei[oa] de sangue',
    'dor ~ (insuportavel|muito forte|intensa)|barriga ~ dura|(labios|garganta|lingua|panturrilha|perna) ~ incha*|nao consigo (soltar|eliminar) gases',
  ],
  sameDay: ['fezes (pretas|negras)|nao paro de vomitar|febre alta'],
  fever: ['febre|calafrios'],
  painOrBlood: ['dor|dores|sang*'],
  treatment: ['remedio*|medicacao|medicamento*|comprimido*|(a|uma|qual) dose|tratamento|injecao'],
  changeRequest: [
    '(posso|devo|deveria|pode|quero|como) ~ (parar|suspender|interromper|aumentar|diminuir|reduzir|dobrar|duplicar|pular|trocar|deixar de tomar|tomar (mais|menos|dois|o dobro))',
    'qual (a )?dose|quant* ~ (devo|posso)',
  ],
  diagnosisQuestion: [
    'sera que|acha que|(pode|poderia|posso) (ser|ter)|is[st]o e|significa que|tenho (uma? |doenca de )?[a-z]+( ulcerativa| ou [a-z]+)? [?]',
  ],
  condition: [
    'crohn|(reto)?colite|cancer|cancro|fistula|abscesso|obstrucao|hemorroida*|(?<=(e|ser) )uma crise|estenose|infeccao|tumor|fissura|anemia|apendicite',
  ],
};
