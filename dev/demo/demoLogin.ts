export const DEMO_LOGIN = { email: 'demo@venula.example', password: 'venula-demo' };
