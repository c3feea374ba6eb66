export * from './attendance';
export * from './dayOnSite';
export * from './incident';
export * from './induction';
export * from './inductionPass';
export * from './starterWalk';
export * from './swms';
export * from './walk';
