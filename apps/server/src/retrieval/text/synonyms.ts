import { stemWord } from './stems.js';
import { parseWordGroups } from './word-lists.js';

/** Words that people use for the same thing at work. A word can be in several groups. */
const SYNONYM_GROUPS = parseWordGroups(`
  price cost fee charge rate, cost expensive cheap, quote estimate proposal offer bid,
  bill invoice, salary pay wage compensation earn package, budget afford ceiling,
  money cash fund, revenue income turnover sales, profit margin, discount rebate waive,
  spend expense expenditure, refund reimburse repay, raise fundraise funding investor,
  equity options shares, buy purchase order procurement, rent lease, tax vat, owe debt overdue,
  contract agreement deal terms, renew extend, cancel churn terminate, sign approve approval authorize,
  customer client subscriber buyer account, user customer, vendor supplier provider,
  competitor rival competition, company firm business employer organization,
  employee staff worker people headcount, boss manager supervisor, colleague teammate coworker,
  candidate applicant, hire recruit, job role position opening vacancy,
  contractor freelancer temp temporary seasonal agency, engineer developer programmer,
  quit resign leave, fire dismiss layoff redundant, promote promotion, mentor coach,
  leadership lead manage, experience background, skill strength, train course class session workshop,
  holiday vacation leave pto, sick ill unwell, shift rota roster schedule, remote home hybrid,
  start begin commence kickoff, join start notice, finish complete done, deadline due,
  delay late slip postpone behind, postpone defer reschedule push, schedule timeline timetable calendar,
  launch release ship rollout live deploy, move switch migrate transfer, change alter switch swap,
  drop abandon scrap cancel ditch, remove delete drop cut, stop halt pause prevent,
  reduce cut lower decrease shrink fall drop, increase rise grow raise double, improve better,
  choose pick select, reject refuse decline deny, accept agree, allow permit,
  permission access credentials, limit cap maximum ceiling quota, target goal objective aim quota,
  problem issue trouble fault, mistake error bug wrong slip, fail break crash,
  outage downtime incident offline, fix repair patch resolve solve, cause reason, risk danger threat,
  worry concern reservation nervous doubt, complain complaint unhappy dislike annoy frustrate,
  block blocker stuck wait, help support assist, check verify test review, monitor alert alarm,
  measure metric quantify, result outcome finding, forecast predict predictor projection model,
  speed latency performance slow fast, reliable reliability uptime stable, secure security safe safety,
  login signin password authentication, sso signon, software system tool app application platform,
  website site web, database db, server host infrastructure, device phone laptop tablet,
  data numbers figures statistics, report update summary, document doc paperwork,
  deck slides presentation, demo walkthrough demonstration, spec specification requirement,
  design layout mockup, text copy wording, picture photo image, video film clip, email mail message,
  call phone ring, send share forward, post publish announce, ask request, tell inform notify warn,
  meeting session sync, attend attendance, event conference fair expo, book reserve,
  office site location branch premises, shop store outlet, warehouse depot, factory plant,
  stock inventory, deliver shipment shipping dispatch, truck lorry van vehicle, carrier courier,
  travel trip flight, hotel accommodation, restaurant lunch dinner meal, gift present,
  party celebrate birthday, advert advertising ad campaign marketing, audience follower subscriber,
  brand logo, lead prospect, survey poll questionnaire, research study, pilot trial,
  share percent percentage proportion, big large huge, small tiny little, main top key biggest,
  current existing, old previous former legacy, double twice duplicate, missing incomplete lack,
  hard difficult tough, easy simple, urgent priority important, tired exhausted burnout,
  steal theft shoplifting, waste throw, law legal lawyer solicitor, rule policy regulation,
  doctor gp physician, medicine medication tablet pill drug, pain ache hurt sore,
  mother mum mom, father dad, child kid son daughter, family mum dad brother sister wife husband,
  annual year yearly, daily day, weekend saturday sunday, tv television`).map(group =>
  group.map(stemWord)
);

const SYNONYMS_BY_STEM = new Map(
  SYNONYM_GROUPS.flat().map(stem => {
    const stems = SYNONYM_GROUPS.filter(group => group.includes(stem)).flat();
    return [stem, [...new Set(stems)].filter(synonym => synonym !== stem)];
  })
);

export function listSynonyms(stem: string): string[] {
  return SYNONYMS_BY_STEM.get(stem) ?? [];
}
